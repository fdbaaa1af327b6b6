#let zero-width-space = "\u{200B}"

// Lets each word that is wider than `width` wrap between its characters. Needs a context.
#let break-long-words(line, width) = line.replace(regex("[^ ]+"), match => {
  if measure(match.text).width <= width { return match.text }
  let breakable = match.text.clusters().join(zero-width-space)
  // Punctuation stays with the letter before it, since Japanese sentences arrive here as words.
  breakable.replace(regex("(\p{L})\u{200B}([\p{Po}\p{Pe}])"), pair => pair.captures.join())
})

// Sets `source` at the largest font size, up to that of `style`, at which it fits `area`.
#let fit-text(source, style, area, font-size-step) = context {
  let width = area.width * 1pt
  let line-height = style.lineHeightEm * 1em
  let ascent = line-height / 2 + 0.3em

  let set-lines(font-size) = block(width: width, {
    set text(
      font: source.fontFamilies,
      weight: style.fontWeight,
      size: font-size * 1pt,
      top-edge: ascent,
      bottom-edge: ascent - line-height,
    )
    set par(leading: 0pt)
    for line in source.lines {
      set text(dir: if line.isRtl { rtl } else { ltr })
      let height = if line.text.trim() == "" { line-height } else { auto }
      block(width: 100%, height: height, spacing: 0pt, context break-long-words(line.text, width))
    }
  })

  let font-size = style.maxFontSize
  while measure(set-lines(font-size)).height > area.height * 1pt {
    font-size -= font-size-step
    assert(font-size > 0, message: "text does not fit its box at any font size")
  }
  set-lines(font-size)
}
