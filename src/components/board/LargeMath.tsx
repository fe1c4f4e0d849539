import { useDisplay } from '../../hooks/useDisplay';
import { countBoxes, type Expression } from '../../math/expression';
import { clampNumber } from '../../math/integers';
import { measureRuns } from '../../wording/measureRuns';
import { typesetLine } from '../../wording/typeset';
import { getBoardContentWidth } from '../layout/boardMetrics';
import type { BoxRenderer } from './MathRow';
import { MathText } from './MathText';

interface LargeMathProps {
  expression: Expression;
  maxSize: number;
  renderBox?: BoxRenderer;
  testID?: string;
}

const MIN_SIZE = 17;
/** The extra width of a box with a typical entry in it, in ems. */
const ENTRY_ALLOWANCE = 1.3;
const ESTIMATE_MARGIN = 0.7;

/** Centered maths at the largest size that fits the board on one line. */
export function LargeMath({ expression, maxSize, ...props }: LargeMathProps) {
  const display = useDisplay();
  const widthInEms =
    measureRuns(typesetLine(expression, display.language), 1).width +
    countBoxes(expression) * ENTRY_ALLOWANCE +
    ESTIMATE_MARGIN;
  const fittingSize = Math.floor(
    getBoardContentWidth(display) /
      widthInEms /
      display.typeScale /
      display.fontScale,
  );
  return (
    <MathText
      line={expression}
      size={clampNumber(fittingSize, MIN_SIZE, maxSize)}
      isCentered
      {...props}
    />
  );
}
