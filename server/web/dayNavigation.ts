/** Marks the link of `daySection` as current, and centres it in the navigation bar. */
export function markCurrentDay(daySection: HTMLElement | undefined): void {
  const navigation = document.querySelector('.day-navigation');
  if (!navigation) return;
  for (const link of navigation.querySelectorAll('a')) {
    if (link.hash.slice(1) !== daySection?.id) {
      link.removeAttribute('aria-current');
      continue;
    }
    link.setAttribute('aria-current', 'true');
    navigation.scrollLeft = link.offsetLeft - (navigation.clientWidth - link.offsetWidth) / 2;
  }
}
