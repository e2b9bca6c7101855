import { prepareRegionSearch, searchRegions } from '@tidyround/core/regions';
import { useEffect, useMemo, useState } from 'react';

export function useRegionSearch() {
  const [text, setText] = useState('');
  useEffect(() => {
    prepareRegionSearch();
  }, []);
  const matches = useMemo(() => searchRegions(text), [text]);
  return { text, setText, matches };
}
