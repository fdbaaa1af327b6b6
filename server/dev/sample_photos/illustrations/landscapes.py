"""Scenes of nature."""

import math

from dev.sample_photos.illustrations import elements
from dev.sample_photos.illustrations.canvas import Canvas
from dev.sample_photos.illustrations.elements import fill_below, generate_wave, roughen_outline
from dev.sample_photos.illustrations.palettes import mix_colours


def draw_coast(canvas: Canvas) -> None:
    sun_x = elements.draw_sky_with_sun(canvas)
    elements.draw_water(canvas, 0.56, sun_x)
    # The headlands extend from the edge that is farther from the sun.
    edge_x, direction = (0, 1) if sun_x > 0.5 else (1, -1)
    for index, (top, bottom) in enumerate(((0.44, 0.58), (0.47, 0.68), (0.56, 0.84))):
        length = direction * (canvas.random.uniform(0.48, 0.56) - index * 0.07)
        cliff_x = edge_x + length * 0.68
        cliff = [(cliff_x, top), (edge_x + length * 0.84, bottom - 0.06), (edge_x + length, bottom)]
        outline = [(edge_x, top - 0.03), *roughen_outline(canvas, cliff), (edge_x, bottom + 0.02)]
        canvas.fill_polygon(outline, canvas.get_layer_colour(index * 0.42))
    _draw_lighthouse(canvas, cliff_x - direction * 0.06, top)
    elements.draw_sailing_boat(canvas, sun_x + direction * 0.14, 0.7, 0.11)
    shoreline = generate_wave(canvas, 0.93, 0.025)
    fill_below(canvas, shoreline, canvas.apply_lighting("#fffcf7"))
    fill_below(canvas, [(x, y + 0.018) for x, y in shoreline], canvas.apply_lighting("#edcb96"))


def draw_mountains(canvas: Canvas) -> None:
    sun_x = elements.draw_sky_with_sun(canvas)
    _draw_mountain_lake(canvas, 0.26, sun_x)


def draw_aurora(canvas: Canvas) -> None:
    elements.draw_sky(canvas)
    outline = generate_wave(canvas, 0, 0.07)
    band_count = 32
    for index in range(band_count):
        top = 0.08 + index * 0.009
        opacity = 0.85 * (index / band_count) ** 2
        upper_edge = [(x, y + top) for x, y in outline]
        lower_edge = [(x, y + 0.01) for x, y in reversed(upper_edge)]
        colour = mix_colours(elements.get_sky_colour(canvas, top), "#6df0b8", opacity)
        canvas.fill_polygon(upper_edge + lower_edge, colour)
    _draw_mountain_lake(canvas, 0.44, 0.5)


def draw_desert(canvas: Canvas) -> None:
    random = canvas.random
    elements.draw_sky_with_sun(canvas)
    for base_y, height, rock in ((0.66, 0.13, "#e8ad88"), (0.76, 0.33, "#cc5f33")):
        for x in random.sample((0.1, 0.38, 0.64, 0.9), random.randint(2, 3)):
            butte_x = x + random.uniform(-0.06, 0.06)
            _draw_butte(canvas, butte_x, base_y, height * random.uniform(0.7, 1.15), rock)
        fill_below(canvas, generate_wave(canvas, base_y - 0.015, 0.01), canvas.apply_lighting(rock))
    for mean_y, sand in ((0.8, "#e8914f"), (0.87, "#a8462a"), (0.94, "#5c2820")):
        fill_below(canvas, generate_wave(canvas, mean_y, 0.028), canvas.apply_lighting(sand))


def draw_hills(canvas: Canvas) -> None:
    elements.draw_sky_with_sun(canvas)
    for index in range(5):
        field_colour = canvas.apply_lighting(canvas.random.choice(("#7fa653", "#d9b44f")))
        colour = mix_colours(canvas.get_layer_colour(index / 4), field_colour, 0.6 - index / 8)
        outline = generate_wave(canvas, 0.5 + index * 0.1, 0.045)
        tree_colour = mix_colours(colour, canvas.palette.foreground, 0.45)
        first_tree_index = canvas.random.randrange(5, 62)
        for x, y in outline[first_tree_index :: index + 1][:4]:
            height = (0.06 + index * 0.05) * canvas.random.uniform(0.75, 1.15)
            _draw_cypress(canvas, x, y + 0.012, height, tree_colour)
        fill_below(canvas, outline, colour)


def _draw_mountain_lake(canvas: Canvas, summit_y: float, reflection_x: float) -> None:
    random = canvas.random
    for index, x in enumerate(random.sample((0.05, 0.28, 0.5, 0.72, 0.95), 5)):
        _draw_peak(canvas, x + random.uniform(-0.06, 0.06), summit_y + index * 0.04, index * 0.06)
    fill_below(canvas, generate_wave(canvas, 0.69, 0.03), canvas.get_layer_colour(0.65))
    elements.draw_water(canvas, 0.74, reflection_x)
    elements.draw_forest(canvas)


def _draw_peak(canvas: Canvas, x: float, y: float, proximity: float) -> None:
    base_y = 0.76
    half_width = (base_y - y) * 0.8
    left, ridge, right = (
        roughen_outline(canvas, [(x, y), (x + half_width * fraction, base_y)])
        for fraction in (-1, 0.25, 1)
    )
    for slope, shade in ((left, 0.0), (right, 0.28)):
        rock_colour = canvas.get_layer_colour(proximity + shade)
        canvas.fill_polygon(slope + ridge[::-1], rock_colour)
        notch = ((slope[1][0] + ridge[1][0]) / 2, y + (slope[1][1] - y) * 0.78)
        snow_colour = mix_colours(canvas.apply_lighting("#ffffff"), rock_colour, shade)
        canvas.fill_polygon([(x, y), slope[1], notch, ridge[1]], snow_colour)


def _draw_cypress(canvas: Canvas, x: float, base_y: float, height: float, colour: str) -> None:
    fractions = [index / 24 for index in range(25)]
    profile = [(0.08 * math.sin(math.pi * fraction**0.65), fraction) for fraction in fractions]
    outline = profile + [(-dx, dy) for dx, dy in reversed(profile)]
    canvas.fill_polygon([(x + dx * height, base_y - dy * height) for dx, dy in outline], colour)


def _draw_butte(canvas: Canvas, x: float, base_y: float, height: float, rock: str) -> None:
    half_width = height * canvas.random.uniform(0.1, 0.3)
    profile = ((0, 1), (0.03, 0.93), (0.06, 0.92), (0.08, 0.46), (0.2, 0.3), (0.5, 0))
    left, right = (
        [(x + side * (half_width + dx * height), base_y - dy * height) for dx, dy in profile]
        for side in (-1, 1)
    )
    colour = canvas.apply_lighting(rock)
    canvas.fill_polygon(left[::-1] + right, colour)
    shadow_edge = [(x + half_width, base_y), (x + half_width * 0.3, base_y - height * 0.45)]
    shadow = [*right, *shadow_edge, (x + half_width * 0.45, base_y - height)]
    canvas.fill_polygon(shadow, mix_colours(colour, canvas.palette.foreground, height))


def _draw_lighthouse(canvas: Canvas, x: float, base_y: float) -> None:
    red, white = canvas.apply_lighting("#c9482b"), canvas.apply_lighting("#fffcf7")
    for index, colour in enumerate((white, red, white, red, white)):
        bottom, half_width = base_y - index * 0.036, 0.024 - index * 0.002
        top_edge = [(x + side * (half_width - 0.002), bottom - 0.036) for side in (1, -1)]
        canvas.fill_polygon([(x - half_width, bottom), (x + half_width, bottom), *top_edge], colour)
    roof_y = base_y - 0.208
    canvas.fill_rectangle(x - 0.01, roof_y, 0.02, 0.028, "#ffd777")
    canvas.fill_rectangle(x - 0.019, roof_y + 0.025, 0.038, 0.006, canvas.palette.foreground)
    canvas.fill_polygon([(x - 0.017, roof_y), (x, roof_y - 0.026), (x + 0.017, roof_y)], red)
