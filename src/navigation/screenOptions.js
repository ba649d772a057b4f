/** A native sheet on iOS; a full screen that slides up on Android. */
export const MODAL_OPTIONS = { presentation: 'modal', animation: 'slide_from_bottom' };

/** Slides up but stays in the stack, so that the screens it opens are not presented as modals. */
export const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom', animationDuration: 250 };
