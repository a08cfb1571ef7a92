import { createContext, useEffect, useRef, useState } from 'react';
import { sizes } from '../../constants/tokens';

// An error stands under its field, whose label should come into view too.
const ROOM_ABOVE = sizes.input * 2.5;

/** The views of the errors that a form is showing. */
export const ErrorSpots = createContext(null);

const topOf = (view, content) =>
  new Promise((resolve) =>
    view.measureLayout(
      content,
      (_, y) => resolve(y),
      () => resolve(0),
    ),
  );

/** After a save that failed, scrolls `scrollRef` to the first error among `spots`. */
export function useScrollToError({ submitCount, isSubmitting }) {
  const scrollRef = useRef(null);
  const [spots] = useState(() => new Set());
  useEffect(() => {
    if (submitCount === 0 || isSubmitting || spots.size === 0) return;
    const scroller = scrollRef.current;
    Promise.all([...spots].map((view) => topOf(view, scroller.getInnerViewRef()))).then((tops) =>
      scroller.scrollTo({ y: Math.max(0, Math.min(...tops) - ROOM_ABOVE), animated: false }),
    );
  }, [submitCount, isSubmitting, spots]);
  return { scrollRef, spots };
}
