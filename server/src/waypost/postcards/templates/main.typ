// The two pages of a postcard. Coordinates start at the top left corner of the trimmed card.
#import "fitted_text.typ": fit-text
#import "postmark.typ": draw-postmark

#let geometry = json("card_geometry.json")
#let card = json(bytes(sys.inputs.card))
#let front = geometry.front.at(card.orientation)
#let back = geometry.back

#let place-in-box(area, body) = place(
  top + left,
  dx: area.x * 1pt,
  dy: area.y * 1pt,
  block(width: area.width * 1pt, height: area.height * 1pt, body),
)

#let place-text(name, area, alignment) = place-in-box(
  area,
  align(alignment, fit-text(card.at(name), geometry.textStyles.at(name), area, geometry.fontSizeStep)),
)

#set document(title: "Waypost postcard")
#set page(width: back.width * 1pt, height: back.height * 1pt, bleed: geometry.bleed * 1pt, margin: 0pt)
#set text(fill: rgb(geometry.colors.text), fallback: false, overhang: false)

// Both pages are landscape, so that they align in duplex printing. A portrait front is rotated.
#place(center + horizon, rotate(
  if card.orientation == "portrait" { -90deg } else { 0deg },
  reflow: true,
  block(width: front.width * 1pt, height: front.height * 1pt, {
    place-in-box(front.photoBoxes.at(card.layout), image("photo.jpg", width: 100%, height: 100%))
    if card.layout == "framed" {
      place-text("caption", front.captionBox, center + horizon)
    }
  }),
))

#pagebreak()

#place-text("message", back.messageBox, start + top)
#place-in-box(back.dividerBox, rect(width: 100%, height: 100%, fill: rgb(geometry.colors.rule)))
#place-in-box(back.stampBox, rect(
  width: 100%,
  height: 100%,
  stroke: (paint: rgb(geometry.colors.text), thickness: back.stampStrokeWidth * 1pt, dash: "dashed"),
))
#draw-postmark(card.postmark, geometry.postmark, rgb(geometry.colors.postmark))
#place-text("address", back.addressBox, left + horizon)
