"""Renders an order as a print-ready PDF. Users' text reaches typst as data, never as markup."""

import json
import shutil
import unicodedata
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

import typst
from babel.dates import format_date
from PIL import Image, ImageOps

from waypost.postcards.addresses import format_address_lines
from waypost.postcards.fonts import list_required_families, load_fonts
from waypost.postcards.geometry import (
    CARD_GEOMETRY,
    GEOMETRY_PATH,
    POSTMARK_FONT_FAMILY,
    get_font_family,
)
from waypost.postcards.models import Postcard

PRINT_DPI = 300
PRINT_JPEG_QUALITY = 95
TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"


def render_pdf(postcard: Postcard, photo: bytes) -> bytes:
    # typst reads only files under the directory of its main file.
    with TemporaryDirectory(prefix="waypost-postcard-") as project_directory:
        for source_path in (GEOMETRY_PATH, *TEMPLATE_DIRECTORY.glob("*.typ")):
            shutil.copy(source_path, project_directory)
        Path(project_directory, "photo.jpg").write_bytes(_crop_photo(postcard, photo))
        return typst.compile(
            Path(project_directory, "main.typ"),
            font_paths=load_fonts(),
            sys_inputs={"card": json.dumps(_build_template_input(postcard))},
            # PDF/A makes a missing glyph an error, where plain PDF would print a box.
            pdf_standards="a-2b",
        )


def _crop_photo(postcard: Postcard, photo: bytes) -> bytes:
    box = CARD_GEOMETRY["front"][postcard.orientation]["photoBoxes"][postcard.layout]
    pixels_per_point = PRINT_DPI / CARD_GEOMETRY["pointsPerInch"]
    size = round(box["width"] * pixels_per_point), round(box["height"] * pixels_per_point)
    image = Image.open(BytesIO(photo))
    icc_profile = image.info.get("icc_profile") if image.mode == "RGB" else None
    focus = postcard.focus_x, postcard.focus_y
    cropped = ImageOps.fit(image.convert("RGB"), size, Image.Resampling.LANCZOS, centering=focus)
    output = BytesIO()
    cropped.save(output, "JPEG", quality=PRINT_JPEG_QUALITY, icc_profile=icc_profile)
    return output.getvalue()


def _build_template_input(postcard: Postcard) -> dict[str, Any]:
    address = "\n".join(format_address_lines(postcard))
    date = format_date(postcard.local_date, "d MMM y", locale="en")
    return {
        "layout": postcard.layout,
        "orientation": postcard.orientation,
        "caption": _describe_text(postcard.caption, get_font_family("caption")),
        "message": _describe_text(postcard.message, get_font_family("message")),
        "address": _describe_text(address, get_font_family("address")),
        "postmark": {
            "placeName": _describe_text(
                (postcard.place_name or "Waypost").upper(), POSTMARK_FONT_FAMILY
            ),
            "date": _describe_text(date.upper(), POSTMARK_FONT_FAMILY),
            "countryCode": postcard.place_country_code or "W",
        },
    }


def _describe_text(text: str, family: str) -> dict[str, Any]:
    return {
        "fontFamilies": list_required_families(text, family),
        "lines": [{"text": line, "isRtl": _is_right_to_left(line)} for line in text.split("\n")],
    }


def _is_right_to_left(line: str) -> bool:
    """Returns the direction of the first strongly directional character, as a phone does."""
    for character in line:
        bidi_class = unicodedata.bidirectional(character)
        if bidi_class in ("L", "R", "AL"):
            return bidi_class != "L"
    return False
