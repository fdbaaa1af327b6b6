import { getElement } from './dom';

/** A spot as the server rendered it. The markup is the scripts' only source of trip data. */
export interface Spot {
  figure: HTMLElement;
  daySection: HTMLElement;
  /** Links to the full-size photo. */
  link: HTMLAnchorElement;
  /** Its `src` is the smallest rendition. */
  image: HTMLImageElement;
}

export function readSpots(): Spot[] {
  return [...document.querySelectorAll<HTMLElement>('.day')].flatMap((daySection) =>
    [...daySection.querySelectorAll<HTMLElement>('.spot')].map((figure) => ({
      figure,
      daySection,
      link: getElement<HTMLAnchorElement>(figure, 'a'),
      image: getElement<HTMLImageElement>(figure, 'img'),
    })),
  );
}
