"""Renders travel-poster illustrations. Equal arguments give an equal image."""

from collections.abc import Callable
from random import Random
from typing import Literal

from PIL import Image

from dev.sample_photos.illustrations import cityscapes, landscapes
from dev.sample_photos.illustrations.canvas import Canvas
from dev.sample_photos.illustrations.palettes import get_palettes

SceneName = Literal["aurora", "coast", "desert", "hills", "mountains", "skyline", "town"]

DRAW_FUNCTIONS: dict[SceneName, Callable[[Canvas], None]] = {
    "aurora": landscapes.draw_aurora,
    "coast": landscapes.draw_coast,
    "desert": landscapes.draw_desert,
    "hills": landscapes.draw_hills,
    "mountains": landscapes.draw_mountains,
    "skyline": cityscapes.draw_skyline,
    "town": cityscapes.draw_town,
}


def render_illustration(scene: SceneName, hour: int, random_seed: int) -> Image.Image:
    """Returns `scene` in the light of the local `hour`, with a layout from `random_seed`."""
    random = Random(random_seed)
    canvas = Canvas(random.choice(get_palettes(hour)), random)
    DRAW_FUNCTIONS[scene](canvas)
    return canvas.export_image()
