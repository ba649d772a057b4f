import { WRAPPER_PALETTES } from '../../../src/colors.js';
import { WRAPPER_PATTERNS } from '../../../src/components/wrapper/wrapperPatterns.js';
import classes from './WrapperFan.module.css';
import { WrapperDrawing } from './WrapperImage.jsx';

const WRAPPERS = [
  { cocoaPercent: 70, designIndex: 1 },
  { cocoaPercent: 72, designIndex: 0 },
  { cocoaPercent: 75, designIndex: 2 },
];

/** Three overlapping wrappers, as decoration. */
export function WrapperFan({ height }) {
  return (
    <div className={classes.fan}>
      {WRAPPERS.map(({ cocoaPercent, designIndex }) => (
        <WrapperDrawing
          key={designIndex}
          bar={{ cocoaPercent }}
          height={height}
          design={{
            pattern: WRAPPER_PATTERNS[designIndex],
            palette: WRAPPER_PALETTES[designIndex],
          }}
        />
      ))}
    </div>
  );
}
