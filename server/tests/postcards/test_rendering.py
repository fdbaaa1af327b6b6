from collections import Counter
from datetime import date
from io import BytesIO

import pytest
from PIL import Image
from pypdf import PdfReader

from tests.builders import build_jpeg
from waypost.media.jpeg import encode_jpeg
from waypost.postcards.geometry import CARD_GEOMETRY
from waypost.postcards.models import Postcard
from waypost.postcards.rendering import render_pdf

POSTCARD_FIELDS = {
    "layout": "framed",
    "orientation": "landscape",
    "focus_x": 0.5,
    "focus_y": 0.5,
    "message": "Hello",
    "recipient_name": "Ada Lovelace",
    "line1": "12 Example Road",
    "line2": "",
    "city": "Bristol",
    "region": "",
    "postal_code": "BS1 4ST",
    "country_code": "GB",
    "place_name": "Lisbon",
    "place_country_code": "PT",
    "local_date": date(2024, 5, 1),
}
MESSAGES = {
    "350 characters": ("Seven hills, and we have climbed every one. " * 8)[:350],
    "30 lines": "\n".join(f"Day {number}" for number in range(30)),
    "unbroken word": "W" * 350,
    "Japanese": "京都の紅葉はきれい。" * 35,
    "Cyrillic": "Привет из Лиссабона! " * 16,
    "markup": '#panic("x") *bold* _a_ $x$ <script> & @ref `raw` \\ // -- ~ [y]',
}


def render_pages(photo=None, **fields):
    pdf = render_pdf(Postcard(**POSTCARD_FIELDS | fields), photo or build_jpeg())
    return PdfReader(BytesIO(pdf)).pages


def count_visible_characters(text):
    return Counter("".join(text.replace("\u200b", "").split()))


def extract_lines_in_box(page, box_name):
    """Returns the text of each baseline that starts inside a box of the back."""
    box = CARD_GEOMETRY["back"][box_name]
    lines = {}

    def visit_text(text, matrix, *_):
        x, y = matrix[4] - page.trimbox.left, page.trimbox.top - matrix[5]
        if -1 < x - box["x"] < box["width"] and 0 < y - box["y"] < box["height"]:
            lines[y] = lines.get(y, "") + text

    page.extract_text(visitor_text=visit_text)
    return [line.strip() for line in lines.values()]


@pytest.mark.parametrize("orientation", ["landscape", "portrait"])
@pytest.mark.parametrize("layout", ["full_bleed", "framed"])
def test_pdf_has_two_pages_of_6_by_4_inches_with_bleed(layout, orientation):
    pages = render_pages(layout=layout, orientation=orientation)

    boxes = [(list(page.mediabox), list(page.trimbox)) for page in pages]
    assert boxes == [([0, 0, 450, 306], [9, 9, 441, 297])] * 2


def test_full_bleed_photo_has_300_dpi():
    assert render_pages(layout="full_bleed")[0].images[0].image.size == (1875, 1275)


@pytest.mark.parametrize(("focus_x", "expected_luminance"), [(0, 0), (1, 255)])
def test_focus_selects_the_printed_part_of_the_photo(focus_x, expected_luminance):
    photo = Image.new("L", (400, 100), "black")
    photo.paste("white", (200, 0, 400, 100))

    front = render_pages(encode_jpeg(photo), orientation="portrait", focus_x=focus_x)[0]

    assert front.images[0].image.convert("L").getextrema() == (expected_luminance,) * 2


@pytest.mark.parametrize(
    ("layout", "expected"), [("framed", "Lisbon, Portugal"), ("full_bleed", "")]
)
def test_only_the_framed_front_has_a_caption(layout, expected):
    assert render_pages(layout=layout)[0].extract_text().strip() == expected


def test_postmark_has_the_place_and_the_date():
    assert "LISBON1MAY2024PT" in "".join(render_pages()[1].extract_text().split())


def test_postmark_without_a_place_has_the_product_name():
    back = render_pages(place_name=None, place_country_code=None, message="")[1]

    assert "WAYPOST1MAY2024" in "".join(back.extract_text().split())


@pytest.mark.parametrize("message", MESSAGES.values(), ids=MESSAGES)
def test_message_box_holds_every_character(message):
    lines = extract_lines_in_box(render_pages(message=message)[1], "messageBox")

    assert count_visible_characters("".join(lines)) == count_visible_characters(message)


def test_unbroken_word_wraps():
    assert len(extract_lines_in_box(render_pages(message="W" * 350)[1], "messageBox")) > 10


def test_address_box_holds_the_longest_address():
    back = render_pages(recipient_name="W" * 60, line1="W" * 80, line2="W" * 80, city="W" * 60)[1]

    lines = extract_lines_in_box(back, "addressBox")

    assert "".join(lines).count("W") == 280
    assert lines[-2:] == ["BS1 4ST", "United Kingdom"]


@pytest.mark.parametrize(
    ("message", "expected_font"),
    [
        ("تحياتي من القاهرة", "NotoNaskhArabic"),
        ("བོད", "NotoSerifTibetan"),
        ("葛\U000e0100", "NotoSansCJK"),
    ],
)
def test_other_scripts_fall_back_to_noto(message, expected_font):
    fonts = render_pages(message=message)[1]["/Resources"]["/Font"].values()

    assert any(expected_font in font.get_object()["/BaseFont"] for font in fonts)


def test_emoji_is_printed():
    assert "😀" in render_pages(message="Hello 😀")[1].extract_text()
