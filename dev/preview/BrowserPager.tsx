import { type ReactElement, useLayoutEffect, useRef } from 'react';

import type { PagerProps } from '../../src/services/device/types';

export function BrowserPager({ initialIndex, onIndexChange, children }: PagerProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    container.current?.scrollTo({ left: initialIndex * container.current.clientWidth });
  }, [initialIndex]);
  return (
    <div
      ref={container}
      onScroll={({ currentTarget }) =>
        onIndexChange(Math.round(currentTarget.scrollLeft / currentTarget.clientWidth))
      }
      style={{
        display: 'flex',
        flex: 1,
        overflowX: 'auto',
        scrollSnapType: 'x mandatory',
        scrollbarWidth: 'none',
      }}
    >
      {children.map((page) => (
        <div
          key={page.key}
          style={{
            display: 'flex',
            flex: '0 0 100%',
            overflow: 'hidden',
            scrollSnapAlign: 'start',
          }}
        >
          {page}
        </div>
      ))}
    </div>
  );
}
