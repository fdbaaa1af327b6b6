import { markCurrentDay } from './dayNavigation';
import { getElement } from './dom';
import { createLightbox, type Lightbox } from './lightbox';
import { watchCurrentSpot } from './readingPosition';
import { readSpots, type Spot } from './spots';

function linkPhotosToLightbox(spots: Spot[], lightbox: Lightbox): void {
  for (const spot of spots) {
    spot.link.addEventListener('click', (event) => {
      if (event.metaKey || event.ctrlKey || event.shiftKey) return;
      event.preventDefault();
      lightbox.open(spots, spot, (lastSpot) => lastSpot.link.focus());
    });
  }
}

function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

async function loadRouteMap(spots: Spot[], lightbox: Lightbox): Promise<void> {
  const panel = document.querySelector<HTMLElement>('.route');
  if (!panel) return;
  await waitForPaint();
  try {
    const { createRouteMap } = await import('./map/routeMap');
    createRouteMap(panel, spots, lightbox);
  } catch (error) {
    panel.classList.add('has-failed');
    console.error(error);
  }
}

const spots = readSpots();
if (spots.length > 0) {
  const lightbox = createLightbox(getElement<HTMLDialogElement>(document, '.lightbox'));
  linkPhotosToLightbox(spots, lightbox);
  watchCurrentSpot(spots, (spot) => markCurrentDay(spot?.daySection));
  void loadRouteMap(spots, lightbox);
}
