import type { KeyboardEvent } from 'react';
import type { ThumbDescription } from './thumbDescription';

/** The slider takes no name for a thumb, and states its value in a form that the web ignores. */
export function sliderAccess(thumbs: ThumbDescription[]): object {
  return {
    ref(slider: HTMLElement | null): void {
      slider?.querySelectorAll('[role=slider]').forEach((thumb, index) => {
        for (const [name, value] of Object.entries(thumbs[index] ?? {})) {
          thumb.setAttribute(`aria-${name}`, String(value));
        }
      });
    },
    // Up and Down move a thumb, and would scroll the sheet as well.
    onKeyDown(event: KeyboardEvent): void {
      if (event.key.startsWith('Arrow')) event.preventDefault();
    },
  };
}
