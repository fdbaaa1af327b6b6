"""The card's geometry, which the typst template and the app's preview also read."""

import json
from pathlib import Path
from typing import Any, Literal

GEOMETRY_PATH = Path(__file__).parent / "card_geometry.json"
CARD_GEOMETRY: dict[str, Any] = json.loads(GEOMETRY_PATH.read_text("utf-8"))
POSTMARK_FONT_FAMILY: str = CARD_GEOMETRY["postmark"]["arcText"]["fontFamily"]

TextStyle = Literal["caption", "message", "address"]


def get_font_family(text_style: TextStyle) -> str:
    return str(CARD_GEOMETRY["textStyles"][text_style]["fontFamily"])
