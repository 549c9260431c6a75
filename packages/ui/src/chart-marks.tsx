import type { ReactElement } from "react";
import Svg, { Circle, Line, Text as SvgText } from "react-native-svg";

import { Row } from "./stack";
import { Text } from "./text";
import { colors, fontFamilies, type ColorName } from "./theme";

export const CHART_DASHES = [4, 5];
const MARKER_LABEL_SIZE = 11;

interface MarkProps {
  x: number;
  y: number;
  color: ColorName;
}

export function ChartDot({ x, y, color, hollow }: MarkProps & { hollow?: boolean }): ReactElement {
  const ink = colors[color];
  return (
    <Circle cx={x} cy={y} r={3.5} stroke={ink} strokeWidth={2} fill={hollow ? colors.card : ink} />
  );
}

export function ChartRing({ x, y, color }: MarkProps): ReactElement {
  return <Circle cx={x} cy={y} r={8} stroke={colors[color]} strokeWidth={1.5} fill="none" />;
}

export function ChartMarker({ x, y, color, label }: MarkProps & { label: string }): ReactElement {
  const ink = colors[color];
  return (
    <>
      <SvgText
        x={x}
        y={MARKER_LABEL_SIZE - 1}
        fill={ink}
        fontFamily={fontFamilies.semibold}
        fontSize={MARKER_LABEL_SIZE}
        textAnchor="middle"
      >
        {label}
      </SvgText>
      <Line
        x1={x}
        x2={x}
        y1={MARKER_LABEL_SIZE + 3}
        y2={y}
        stroke={ink}
        strokeOpacity={0.5}
        strokeDasharray={[2, 3]}
      />
    </>
  );
}

export function ChartNote({ x, y, color, note }: MarkProps & { note: string }): ReactElement {
  return (
    <SvgText
      transform={`translate(${x + 4} ${y - 12}) rotate(-90)`}
      fill={colors[color]}
      fontFamily={fontFamilies.medium}
      fontSize={MARKER_LABEL_SIZE}
    >
      {note}
    </SvgText>
  );
}

export interface LegendItem {
  label: string;
  color: ColorName;
  mark: "dot" | "hollow" | "solid" | "dashed";
}

function LegendMark({ color, mark }: LegendItem): ReactElement {
  if (mark === "dot" || mark === "hollow") {
    return <ChartDot x={8} y={6} color={color} hollow={mark === "hollow"} />;
  }
  return (
    <Line
      x1={1}
      x2={15}
      y1={6}
      y2={6}
      stroke={colors[color]}
      strokeWidth={2.5}
      strokeLinecap="round"
      strokeDasharray={mark === "dashed" ? CHART_DASHES : undefined}
    />
  );
}

export function ChartLegend({ items }: { items: readonly LegendItem[] }): ReactElement {
  return (
    <Row flexWrap="wrap" justifyContent="center" columnGap="md" rowGap="xs">
      {items.map((item) => (
        <Row key={item.label} gap={6} maxWidth="100%">
          <Svg aria-hidden width={16} height={12}>
            <LegendMark {...item} />
          </Svg>
          <Text variant="caption" color="textSoft">
            {item.label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
