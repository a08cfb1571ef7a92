import { useRef, useState } from 'react';

const NEAR_END = 80;

/**
 * Keeps a list at its end while the reader is there, and leaves it alone once they scroll up.
 * A long list learns its height bit by bit, so going to the end means following it until it stops growing.
 * `atEnd` is null until the list has been measured.
 */
export function useFollowEnd(startAtEnd) {
  const listRef = useRef(null);
  const place = useRef({ following: startAtEnd, offset: 0, content: 0, window: 0 });
  const [atEnd, setAtEnd] = useState(null);

  function isAtEnd() {
    const { offset, content, window } = place.current;
    return content - window - offset < NEAR_END;
  }

  function resized(size) {
    Object.assign(place.current, size);
    const { following, content, window } = place.current;
    // A page that lies under another has no size.
    if (content === 0 || window === 0) return;
    if (following) listRef.current?.scrollToOffset({ offset: content, animated: false });
    place.current.following = following || isAtEnd();
    setAtEnd(place.current.following);
  }

  function onScroll({ nativeEvent: { contentOffset, contentSize } }) {
    const wentUp = contentOffset.y < place.current.offset;
    Object.assign(place.current, { offset: contentOffset.y, content: contentSize.height });
    if (wentUp || isAtEnd()) place.current.following = isAtEnd();
    setAtEnd(place.current.following);
  }

  return {
    atEnd,
    goToEnd: () => resized({ following: true }),
    stay: () => resized({ following: false }),
    listProps: {
      ref: listRef,
      onScroll,
      scrollEventThrottle: 50,
      onContentSizeChange: (_, content) => resized({ content }),
      onLayout: ({ nativeEvent }) => resized({ window: nativeEvent.layout.height }),
    },
  };
}
