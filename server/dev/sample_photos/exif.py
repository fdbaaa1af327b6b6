"""Writes a record's time and position into a JPEG, as a camera does."""

from io import BytesIO

from PIL import Image
from PIL.ExifTags import GPS, IFD, Base

from dev.sample_photos.records import PhotoRecord


def embed_exif(jpeg: bytes, record: PhotoRecord) -> bytes:
    exif = Image.Exif()
    time_tags = {Base.DateTimeOriginal: f"{record.taken_at:%Y:%m:%d %H:%M:%S}"}
    if offset := f"{record.taken_at:%z}":
        time_tags[Base.OffsetTimeOriginal] = f"{offset[:3]}:{offset[3:]}"
    exif[IFD.Exif] = time_tags
    if record.lat is not None and record.lon is not None:
        exif[IFD.GPSInfo] = {
            GPS.GPSLatitudeRef: "N" if record.lat >= 0 else "S",
            GPS.GPSLatitude: _convert_to_sexagesimal(record.lat),
            GPS.GPSLongitudeRef: "E" if record.lon >= 0 else "W",
            GPS.GPSLongitude: _convert_to_sexagesimal(record.lon),
        }
    output = BytesIO()
    Image.open(BytesIO(jpeg)).save(output, "JPEG", quality="keep", exif=exif)
    return output.getvalue()


def _convert_to_sexagesimal(coordinate: float) -> tuple[float, float, float]:
    """Returns the unsigned degrees, minutes and seconds of `coordinate`."""
    total_minutes, seconds = divmod(round(abs(coordinate) * 3600, 2), 60)
    degrees, minutes = divmod(total_minutes, 60)
    return degrees, minutes, round(seconds, 2)
