import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { COLORS } from '../../config/theme';
import { MATH_METRICS } from '../../wording/measureRuns';
import { areTextRuns, NO_BREAK_SPACE, type Run } from '../../wording/typeset';
import { AccentedText } from './AccentedText';
import { StretchedMark } from './StretchedMark';
import { TextRuns, type MathFont } from './TextRuns';

export type BoxRenderer = (index: number, font: MathFont) => ReactNode;

interface MathRowProps {
  runs: readonly Run[];
  font: MathFont;
  /** Boxes are drawn empty without this. */
  renderBox?: BoxRenderer;
  style?: StyleProp<ViewStyle>;
}

/** Each stacked run stands alone, and neighboring text runs share one text node. */
function groupRuns(runs: readonly Run[]): Run[][] {
  const groups: Run[][] = [];
  runs.forEach((run, index) => {
    if (run.kind !== 'text' || runs[index - 1]?.kind !== 'text') {
      groups.push([]);
    }
    // Text layout drops an ordinary space at the edge of a text node.
    groups[groups.length - 1].push(
      run.kind === 'text'
        ? { ...run, text: run.text.replace(/ /g, NO_BREAK_SPACE) }
        : run,
    );
  });
  return groups;
}

/** Typeset maths on one unbroken line. */
export function MathRow({ runs, font, renderBox, style }: MathRowProps) {
  const { size } = font;
  const ruleWidth = Math.max(1.2, size / 15);

  function renderStackedRun(run: Run): ReactNode {
    const color = run.color ?? font.color;
    const renderRow = (content: Run[], scale = 1, rowStyle?: ViewStyle) => (
      <MathRow
        runs={content}
        font={{ ...font, color, size: size * scale }}
        renderBox={renderBox}
        style={rowStyle}
      />
    );
    const renderMark = (mark: 'radical' | 'brace', width: number) => (
      <StretchedMark
        mark={mark}
        color={color}
        strokeWidth={ruleWidth}
        style={{ width: size * width }}
      />
    );
    switch (run.kind) {
      case 'fraction': {
        const padding = {
          paddingHorizontal: size * MATH_METRICS.fractionPadding,
        };
        return (
          <View
            style={[
              styles.fraction,
              { marginHorizontal: padding.paddingHorizontal / 2 },
            ]}
          >
            {renderRow(run.numerator, MATH_METRICS.fractionScale, padding)}
            <View
              style={[
                styles.rule,
                { height: ruleWidth, backgroundColor: COLORS[color] },
              ]}
            />
            {renderRow(run.denominator, MATH_METRICS.fractionScale, padding)}
          </View>
        );
      }
      case 'superscript':
        return renderRow(run.content, MATH_METRICS.scriptScale, {
          top:
            -size *
            (runs[runs.indexOf(run) - 1]?.kind === 'tallBracket' ? 0.8 : 0.36),
        });
      case 'subscript':
        return renderRow(run.content, MATH_METRICS.scriptScale, {
          top: size * 0.32,
        });
      case 'root':
        return (
          <View style={styles.enclosure}>
            {run.degree === 3 &&
              renderRow([{ kind: 'text', text: '3' }], 0.5, {
                alignSelf: 'flex-start',
                marginRight: -size * 0.3,
              })}
            {renderMark('radical', MATH_METRICS.radicalWidth)}
            {renderRow(run.content, 1, {
              borderTopWidth: ruleWidth,
              borderColor: COLORS[color],
              paddingRight: size * 0.08,
            })}
          </View>
        );
      case 'system':
        return (
          <View style={styles.enclosure}>
            {renderMark('brace', MATH_METRICS.braceWidth)}
            <View style={styles.system}>
              {run.rows.map((row, index) => (
                <Fragment key={index}>{renderRow(row)}</Fragment>
              ))}
            </View>
          </View>
        );
      case 'tallBracket':
        return (
          <StretchedMark
            mark={run.text}
            color={color}
            strokeWidth={ruleWidth}
            style={{ width: size * 0.42, height: size * 2.1 }}
          />
        );
      case 'accent':
        return (
          <AccentedText
            run={run}
            font={{ ...font, color }}
            ruleWidth={ruleWidth}
          />
        );
      case 'box':
        return (
          renderBox?.(run.index, font) ?? (
            <View
              style={[styles.emptyBox, { width: size, margin: size * 0.1 }]}
            />
          )
        );
    }
  }

  return (
    <View style={[styles.row, style]}>
      {groupRuns(runs).map((group, index) => (
        <Fragment key={index}>
          {areTextRuns(group) ? (
            <TextRuns runs={group} font={font} />
          ) : (
            renderStackedRun(group[0])
          )}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fraction: { alignItems: 'center' },
  rule: { alignSelf: 'stretch', borderRadius: 1 },
  enclosure: { flexDirection: 'row' },
  system: { gap: 2 },
  emptyBox: {
    aspectRatio: 1,
    borderWidth: 1.5,
    borderColor: COLORS.yellow,
    borderRadius: 4,
  },
});
