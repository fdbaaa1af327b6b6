// Characters of these scripts keep their shape and order when they are placed one by one.
#let separable-text = regex(
  "^[\p{Latin}\p{Greek}\p{Cyrillic}\p{Han}\p{Hiragana}\p{Katakana}\p{Hangul}\p{Thai}\p{Common}\p{Inherited}]*$",
)

// Centres `source` on the top (`side` 1) or the bottom (`side` -1) of a circle.
#let draw-arc-text(source, style, side, max-degrees) = {
  let line = source.lines.first()
  let radius = style.radius * 1pt
  let font-size = style.maxFontSize * 1pt
  set text(font: source.fontFamilies, weight: style.fontWeight, size: font-size)
  context {
    let is-separable = line.text.contains(separable-text)
    // Text in a joined script stays one straight segment, as wide as the rings allow.
    let segments = if is-separable { line.text.clusters() } else { (line.text,) }
    let max-length = radius * if is-separable { (max-degrees * 1deg).rad() } else { 1.2 }
    let widths = segments.map(segment => measure(segment).width + style.letterSpacingEm * font-size)
    let scale-factor = calc.min(1, max-length / widths.sum())
    let offset = -widths.sum() / 2
    for (segment, width) in segments.zip(widths) {
      let angle = (offset + width / 2) * scale-factor / radius * 1rad
      place(
        center + horizon,
        dx: radius * calc.sin(angle),
        dy: -side * radius * calc.cos(angle),
        rotate(side * angle, text(size: font-size * scale-factor, segment)),
      )
      offset += width
    }
  }
}

#let draw-postmark(postmark, style, color) = {
  let radius = style.rings.first().radius * 1pt
  let stamp = block(width: 2 * radius, height: 2 * radius, {
    set text(fill: color)
    for ring in style.rings {
      let dash = if ring.isDotted { "dotted" } else { "solid" }
      let stroke = (paint: color, thickness: ring.strokeWidth * 1pt, dash: dash)
      place(center + horizon, circle(radius: ring.radius * 1pt, stroke: stroke))
    }
    draw-arc-text(postmark.placeName, style.arcText, 1, style.arcText.maxTopDegrees)
    draw-arc-text(postmark.date, style.arcText, -1, style.arcText.maxBottomDegrees)
    place(center + horizon, text(
      font: style.countryCode.fontFamily,
      weight: style.countryCode.fontWeight,
      size: style.countryCode.fontSize * 1pt,
      postmark.countryCode,
    ))
  })
  place(
    top + left,
    dx: style.centerX * 1pt - radius,
    dy: style.centerY * 1pt - radius,
    rotate(style.rotationDegrees * 1deg, stamp),
  )
}
