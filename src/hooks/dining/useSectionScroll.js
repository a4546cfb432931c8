import { useRef, useState } from 'react';

// A section counts as reached when its heading is this close to the bar.
const REACHED_MARGIN = 24;

/**
 * Links a sticky bar to the sections under it. The scroll view holds a header, the bar, then the
 * sections named in `titles` with no gaps, so their heights alone give each scroll offset.
 */
const useSectionScroll = (titles) => {
  const scrollViewRef = useRef(null);
  const headerHeight = useRef(0);
  const sectionHeights = useRef(new Map());
  const [activeTitle, setActiveTitle] = useState(null);

  const getOffset = (title) =>
    titles
      .slice(0, titles.indexOf(title))
      .reduce(
        (offset, previous) => offset + (sectionHeights.current.get(previous) ?? 0),
        headerHeight.current,
      );

  function handleScroll({ nativeEvent }) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const reachedOffset = contentOffset.y + REACHED_MARGIN;
    // The last sections may be too short to reach the bar; a jump to one keeps it selected.
    const isAtEnd = reachedOffset + layoutMeasurement.height >= contentSize.height;
    const reachedTitle = titles.findLast((title) => getOffset(title) <= reachedOffset);
    setActiveTitle((current) =>
      isAtEnd && titles.indexOf(current) > titles.indexOf(reachedTitle) ? current : reachedTitle,
    );
  }

  return {
    scrollViewRef,
    activeTitle: titles.includes(activeTitle) ? activeTitle : titles[0],
    handleScroll,
    measureHeader({ nativeEvent }) {
      headerHeight.current = nativeEvent.layout.height;
    },
    measureSection(title, { nativeEvent }) {
      sectionHeights.current.set(title, nativeEvent.layout.height);
    },
    jumpToSection(title) {
      setActiveTitle(title);
      scrollViewRef.current.scrollTo({ y: getOffset(title), animated: false });
    },
  };
};

export default useSectionScroll;
