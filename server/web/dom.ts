/** Returns the element that the template guarantees for `selector`. */
export function getElement<ElementType extends HTMLElement = HTMLElement>(
  parent: ParentNode,
  selector: string,
): ElementType {
  const element = parent.querySelector<ElementType>(selector);
  if (!element) throw new Error(`no element matches selector ${selector}`);
  return element;
}

export function getButton(parent: ParentNode, action: string): HTMLButtonElement {
  return getElement<HTMLButtonElement>(parent, `[data-action="${action}"]`);
}

export function createElement<TagName extends keyof HTMLElementTagNameMap>(
  tagName: TagName,
  properties: Partial<HTMLElementTagNameMap[TagName]>,
): HTMLElementTagNameMap[TagName] {
  return Object.assign(document.createElement(tagName), properties);
}
