import { createElement, getButton, getElement } from './dom';
import type { Spot } from './spots';

const MIN_SWIPE_DISTANCE_PX = 48;

export interface Lightbox {
  /** Shows `firstSpot` and steps through `spots`. `onClose` receives the last spot shown. */
  open(spots: Spot[], firstSpot: Spot, onClose?: (lastSpot: Spot) => void): void;
}

export function createLightbox(dialog: HTMLDialogElement): Lightbox {
  const photoFrame = getElement(dialog, '.lightbox-photo');
  const previousButton = getButton(dialog, 'previous');
  const nextButton = getButton(dialog, 'next');
  let openSpots: Spot[] = [];
  let currentIndex = 0;

  function showSpot(index: number): void {
    currentIndex = (index + openSpots.length) % openSpots.length;
    const { figure, image } = openSpots[currentIndex]!;
    // The rendition that the page has loaded shows until the larger one covers it.
    photoFrame.replaceChildren(
      createElement('img', { src: image.currentSrc || image.src, alt: '' }),
      createElement('img', { sizes: '100vw', srcset: image.srcset, alt: image.alt }),
    );
    const caption = getElement(figure, 'figcaption').cloneNode(true);
    getElement(dialog, '.lightbox-caption').replaceChildren(...caption.childNodes);
    getElement(dialog, '.lightbox-counter').textContent =
      `${(currentIndex + 1).toLocaleString('en-GB')} of ${openSpots.length.toLocaleString('en-GB')}`;
  }

  const showPrevious = () => showSpot(currentIndex - 1);
  const showNext = () => showSpot(currentIndex + 1);
  previousButton.addEventListener('click', showPrevious);
  nextButton.addEventListener('click', showNext);
  getButton(dialog, 'close').addEventListener('click', () => dialog.close());
  dialog.addEventListener('keydown', ({ key }) => {
    if (key === 'ArrowLeft') showPrevious();
    if (key === 'ArrowRight') showNext();
  });
  watchSwipes(photoFrame, (direction) => (direction === 'left' ? showNext() : showPrevious()));

  return {
    open(spots, firstSpot, onClose) {
      openSpots = spots;
      previousButton.hidden = nextButton.hidden = spots.length === 1;
      showSpot(spots.indexOf(firstSpot));
      dialog.addEventListener('close', () => onClose?.(openSpots[currentIndex]!), { once: true });
      dialog.showModal();
    },
  };
}

function watchSwipes(element: HTMLElement, listener: (direction: 'left' | 'right') => void): void {
  let startX = 0;
  element.addEventListener('pointerdown', (event) => {
    if (event.isPrimary) startX = event.clientX;
  });
  element.addEventListener('pointerup', (event) => {
    const distance = event.clientX - startX;
    if (event.isPrimary && Math.abs(distance) >= MIN_SWIPE_DISTANCE_PX) {
      listener(distance < 0 ? 'left' : 'right');
    }
  });
}
