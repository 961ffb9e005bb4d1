import { type ReactNode, useState } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Line, Path, Text } from "react-native-svg";
import type { Rung } from "../../engine/ladder";
import { useToday } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import { FONT, TYPE } from "../../theme/tokens";
import { usePalette } from "../../theme/usePalette";
import type { Day } from "../../types/fields";
import { Wrap } from "../Flow";
import { Panel } from "../Panel";
import { Words } from "../Words";
import { CHART_HEIGHT, layOutChart } from "./chartLayout";

const Key = ({ label, children }: { label: string; children: ReactNode }) => (
  <Wrap spread gap="xs">
    <Svg width={18} height={14}>
      {children}
    </Svg>
    <Words variant="small" tone="soft">
      {label}
    </Words>
  </Wrap>
);

interface Props {
  rungs: Rung[];
  horizon: Day;
}

/** Salary over time as a step chart. The list below it gives the same to a screen reader. */
export const SalaryChart = ({ rungs, horizon }: Props) => {
  const { t, rtl, number } = useWording();
  const { accent, card, hairline, inkSoft, tones } = usePalette();
  const [width, setWidth] = useState(0);
  const chart = layOutChart(rungs, horizon, useToday(), width, rtl);

  const solid = { stroke: accent, strokeWidth: 2.5, fill: "none" };
  const dashed = { ...solid, strokeWidth: 2, strokeDasharray: "4 3" };
  const dotted = { stroke: inkSoft, strokeWidth: 1.5, strokeDasharray: "1 3" };
  const marker = { stroke: tones.caution.ink, strokeWidth: 1.5 };
  const label = {
    fill: inkSoft,
    fontFamily: FONT.regular,
    fontSize: TYPE.caption.fontSize,
    textAnchor: "middle",
  } as const;

  return (
    <Panel>
      <Words variant="label">{t("ladder.chart")}</Words>
      <View
        accessible
        role="img"
        aria-label={t("ladder.chart")}
        style={{ height: CHART_HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={CHART_HEIGHT}>
            <Path d={chart.recordedArea} fill={tones.accent.wash} />
            {chart.salaryTicks.map(({ thousands, y }) => (
              <G key={thousands}>
                <Line
                  x1={chart.plot.near}
                  x2={chart.plot.far}
                  y1={y}
                  y2={y}
                  stroke={hairline}
                />
                <Text {...label} x={chart.plot.labelX} y={y + 4}>
                  {number(thousands)}
                </Text>
              </G>
            ))}
            {chart.yearTicks.map(({ year, x }) => (
              <Text key={year} {...label} x={x} y={CHART_HEIGHT - 6}>
                {year}
              </Text>
            ))}
            <Line
              {...marker}
              x1={chart.today.x}
              x2={chart.today.x}
              y1={chart.today.top}
              y2={chart.today.bottom}
            />
            <Path {...dotted} d={chart.gapPath} />
            <Path {...dashed} d={chart.projectedPath} />
            <Path {...solid} d={chart.recordedPath} />
            {chart.promotions.map(({ x, y, projected }, index) => (
              <Circle
                key={index}
                cx={x}
                cy={y}
                r={4}
                stroke={accent}
                strokeWidth={2}
                fill={projected ? card : accent}
              />
            ))}
          </Svg>
        )}
      </View>
      <Wrap aria-hidden>
        <Key label={t("ladder.recorded")}>
          <Path {...solid} d="M0 7H18" />
        </Key>
        <Key label={t("ladder.projected")}>
          <Path {...dashed} d="M0 7H18" />
        </Key>
        {chart.gapPath !== "" && (
          <Key label={t("ladder.unrecorded")}>
            <Path {...dotted} d="M0 7H18" />
          </Key>
        )}
        <Key label={t("tracks.promotion")}>
          <Circle cx={9} cy={7} r={5} fill={accent} />
        </Key>
        <Key label={t("ladder.today")}>
          <Path {...marker} d="M9 0V14" />
        </Key>
      </Wrap>
    </Panel>
  );
};
