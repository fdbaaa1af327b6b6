"""Writes a full-size JPEG of smooth random noise to stdout, to benchmark uploads."""

import argparse
import sys
from bisect import bisect_left
from io import BytesIO
from random import Random

from PIL import Image

PHOTO_SIZE = (2048, 1536)
NOISE_SIZE = (96, 72)
JPEG_QUALITIES = range(100)


def generate_photo(min_size_bytes: int, seed: int) -> bytes:
    """Encodes at the lowest quality that yields `min_size_bytes`."""
    width, height = NOISE_SIZE
    noise = Image.frombytes("RGB", NOISE_SIZE, Random(seed).randbytes(3 * width * height))
    image = noise.resize(PHOTO_SIZE)

    def encode_image(quality: int) -> bytes:
        output = BytesIO()
        image.save(output, "JPEG", quality=quality)
        return output.getvalue()

    return encode_image(
        bisect_left(JPEG_QUALITIES, min_size_bytes, key=lambda quality: len(encode_image(quality)))
    )


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--bytes", type=int, required=True, help="the minimum file size")
    parser.add_argument("--seed", type=int, default=1)
    arguments = parser.parse_args()
    sys.stdout.buffer.write(generate_photo(arguments.bytes, arguments.seed))
