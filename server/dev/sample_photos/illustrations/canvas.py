from random import Random

from PIL import Image, ImageDraw

from dev.sample_photos.illustrations.palettes import NIGHT_PALETTES, Palette, mix_colours

OUTPUT_SIZE = (1200, 900)
# ImageDraw does not anti-alias, so shapes are drawn at a multiple of OUTPUT_SIZE and reduced.
SUPERSAMPLING_FACTOR = 2
WIDTH_PX, HEIGHT_PX = (edge_px * SUPERSAMPLING_FACTOR for edge_px in OUTPUT_SIZE)

Point = tuple[float, float]


class Canvas:
    """A drawing surface whose coordinates run from (0, 0), top left, to (1, 1), bottom right."""

    def __init__(self, palette: Palette, random: Random) -> None:
        self.palette = palette
        self.random = random
        self.is_night = palette in NIGHT_PALETTES
        self._image = Image.new("RGB", (WIDTH_PX, HEIGHT_PX))
        self._draw = ImageDraw.Draw(self._image)

    def get_layer_colour(self, proximity: float) -> str:
        """Interpolates from the farthest layer (`proximity` 0) to the nearest (1)."""
        return mix_colours(self.palette.background, self.palette.foreground, proximity)

    def apply_lighting(self, colour: str) -> str:
        """Returns `colour` as it appears at the palette's time of day."""
        if self.is_night:
            return mix_colours(colour, self.palette.water, 0.55)
        return mix_colours(colour, self.palette.zenith, 0.12)

    def fill_polygon(self, points: list[Point], colour: str) -> None:
        self._draw.polygon([(x * WIDTH_PX, y * HEIGHT_PX) for x, y in points], colour)

    def fill_rectangle(self, x: float, y: float, width: float, height: float, colour: str) -> None:
        self._draw.rectangle(_convert_to_pixel_box(x, y, width, height), colour)

    def fill_capsule(self, x: float, y: float, width: float, height: float, colour: str) -> None:
        radius_px = min(width * WIDTH_PX, height * HEIGHT_PX) / 2
        self._draw.rounded_rectangle(_convert_to_pixel_box(x, y, width, height), radius_px, colour)

    def fill_circle(self, x: float, y: float, radius: float, colour: str) -> None:
        self._draw.circle((x * WIDTH_PX, y * HEIGHT_PX), radius * HEIGHT_PX, colour)

    def fill_gradient(self, top: float, bottom: float, top_colour: str, bottom_colour: str) -> None:
        band_count = 128
        band_height = (bottom - top) / band_count
        for index in range(band_count):
            colour = mix_colours(top_colour, bottom_colour, index / (band_count - 1))
            self.fill_rectangle(0, top + index * band_height, 1, band_height, colour)

    def export_image(self) -> Image.Image:
        return self._image.reduce(SUPERSAMPLING_FACTOR)


def _convert_to_pixel_box(x: float, y: float, width: float, height: float) -> list[int]:
    box = (x * WIDTH_PX, y * HEIGHT_PX, (x + width) * WIDTH_PX, (y + height) * HEIGHT_PX)
    return [round(coordinate) for coordinate in box]
