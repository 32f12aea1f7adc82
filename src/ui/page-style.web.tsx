import { useEffect } from 'react';
import { useLanguage } from '@/i18n';
import { useColors, useScheme } from './theme';
import { RADIUS, TARGET } from './tokens';

/** Themes what only a style sheet reaches: the page, the focus ring and the browser's own controls. */
export function PageStyle() {
  const { ground, ink, info, faint } = useColors();
  const language = useLanguage();
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  const track = `height: 4px; background: ${faint};`;
  const thumb = `width: 16px; height: 28px; border: 0; border-radius: ${RADIUS}px; background: ${ink};`;
  return (
    <style>{`
      html { color-scheme: ${useScheme()}; background: ${ground}; }
      h1, h2, h3 { hyphens: auto; }
      :focus-visible, [data-field]:has(> :is(input, textarea):focus-visible) { outline: 3px solid ${info}; outline-offset: -3px; }
      [data-field] > :is(input, textarea) { outline: none; }
      :is(button, [role=radio], [role=checkbox]):focus-visible { box-shadow: inset 0 0 0 5px ${ground}; }
      [type=range] { appearance: none; width: 100%; height: ${TARGET}px; margin: 0; background: none; cursor: pointer; }
      [type=range]::-webkit-slider-runnable-track { ${track} }
      [type=range]::-moz-range-track { ${track} }
      [type=range]::-webkit-slider-thumb { appearance: none; margin-top: -12px; ${thumb} }
      [type=range]::-moz-range-thumb { ${thumb} }
    `}</style>
  );
}
