"""Draws the Open Graph images. A link preview shows the title as text, so none is drawn here."""

from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont, ImageOps

from waypost.media.jpeg import encode_jpeg
from waypost.media.storage import read_photo
from waypost.portfolio.assets import get_asset_path
from waypost.portfolio.formatting import format_date_range, format_trip_figures
from waypost.sharing.schemas import SharedTripOutput

IMAGE_SIZE = (1200, 630)
MARGIN_PX = 64
TITLE_FONT = "fraunces-latin-600-normal.woff2"
BODY_FONT = "inter-latin-400-normal.woff2"
BACKGROUND_COLOR = "#F8F3EA"
TEXT_COLOR = "#263A4E"
ACCENT_COLOR = "#AE4624"
SCRIM_COLOR = "#10161D"


def render_trip_preview(trip: SharedTripOutput) -> bytes:
    if trip.cover is None or trip.start_date is None or trip.end_date is None:
        return render_site_preview()
    photo = Image.open(BytesIO(read_photo(trip.author.id, trip.cover.media_key)))
    image = ImageOps.fit(photo.convert("RGB"), IMAGE_SIZE)
    scrim_mask = Image.linear_gradient("L").point(lambda level: max(0, level - 90) * 1.35)
    image.paste(SCRIM_COLOR, mask=scrim_mask.resize(IMAGE_SIZE))

    draw = ImageDraw.Draw(image)
    dates = format_date_range(trip.start_date, trip.end_date)
    draw.text((MARGIN_PX, 516), dates, "white", _load_font(TITLE_FONT, 50), "ls")
    draw.text((MARGIN_PX, 570), format_trip_figures(trip), "white", _load_font(BODY_FONT, 32), "ls")
    draw.text((image.width - MARGIN_PX, 570), "Waypost", "white", _load_font(TITLE_FONT, 40), "rs")
    return encode_jpeg(image)


@cache
def render_site_preview() -> bytes:
    image = Image.new("RGB", IMAGE_SIZE, BACKGROUND_COLOR)
    draw = ImageDraw.Draw(image)
    center_x = image.width / 2
    draw.rectangle((28, 28, image.width - 28, image.height - 28), outline=ACCENT_COLOR, width=4)
    draw.text((center_x, 320), "Waypost", ACCENT_COLOR, _load_font(TITLE_FONT, 150), "ms")
    tagline = "Your photos, told as a journey."
    draw.text((center_x, 424), tagline, TEXT_COLOR, _load_font(BODY_FONT, 42), "ms")
    return encode_jpeg(image)


def _load_font(asset_name: str, size_px: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(get_asset_path(asset_name), size_px)
