import { COLOURS, type Scheme } from '../constants/colours';

const sheet = document.head.appendChild(document.createElement('style'));

/** Themes what the browser draws: overscroll, scroll bars, the date picker and the focus ring. */
export function applyScheme(scheme: Scheme): void {
  const { bg, outline, accentMark } = COLOURS[scheme];
  sheet.textContent = `
    html { background: ${bg}; color-scheme: ${scheme}; scrollbar-color: ${outline} transparent; }
    * { scrollbar-width: thin; }
    :focus-visible { outline: 2px solid ${accentMark}; outline-offset: 1px; }
    input:focus-visible, textarea:focus-visible { outline: none; }`;
}
