import { useCallback, useEffect, useRef, useState } from 'react';
import {
  ScrollView,
  type LayoutChangeEvent,
  type LayoutRectangle,
  type ScrollViewProps,
} from 'react-native';

/** Keeps the selected tile of a scrolling grid whole, and tells whether there is more below. */
export function useGridScroll(selectedId: string) {
  const scroller = useRef<ScrollView>(null);
  const measured = useRef({
    offset: 0,
    viewport: 0,
    content: 0,
    tiles: new Map<string, LayoutRectangle>(),
  });
  const [hasMore, setHasMore] = useState(false);

  function checkForMore() {
    const { offset, viewport, content } = measured.current;
    setHasMore(viewport > 0 && offset + viewport < content - 8);
  }

  const reveal = useCallback((id: string) => {
    const { offset, viewport, tiles } = measured.current;
    const tile = tiles.get(id);
    if (!tile || viewport === 0) return;
    const y = Math.min(Math.max(offset, tile.y + tile.height - viewport + 1), tile.y);
    if (y !== offset) scroller.current?.scrollTo({ y, animated: false });
  }, []);
  useEffect(() => reveal(selectedId), [reveal, selectedId]);

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 32,
    onScroll({ nativeEvent }) {
      measured.current.offset = nativeEvent.contentOffset.y;
      checkForMore();
    },
    onLayout({ nativeEvent }) {
      measured.current.viewport = nativeEvent.layout.height;
      reveal(selectedId);
      checkForMore();
    },
    onContentSizeChange(_, height) {
      measured.current.content = height;
      checkForMore();
    },
  };

  function onTileLayout(id: string, { nativeEvent }: LayoutChangeEvent) {
    measured.current.tiles.set(id, nativeEvent.layout);
    if (id === selectedId) reveal(selectedId);
  }

  return { scroller, hasMore, scrollProps, onTileLayout };
}
