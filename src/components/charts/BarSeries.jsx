import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';
import { PLOT_BLEED, buildGiftedProps } from './giftedLayout';

/** Draws a plot's height on both sides of the baseline, and clips that to the plot. */
function BarSeries({ geometry, color }) {
  const { size, slotWidth, barWidth, barRadius, baselineY, heights } = geometry;
  const spacing = slotWidth - barWidth;
  return (
    <View style={[StyleSheet.absoluteFill, styles.clip]}>
      <View
        style={{ top: baselineY - size.height - PLOT_BLEED, left: spacing / 2 }}
      >
        <GiftedBarChart
          {...buildGiftedProps(size)}
          data={heights.map(value => ({ value }))}
          mostNegativeValue={-size.height}
          noOfSectionsBelowXAxis={1}
          barWidth={barWidth}
          barBorderRadius={barRadius}
          spacing={spacing}
          initialSpacing={0}
          frontColor={color}
          disablePress
        />
      </View>
    </View>
  );
}

export default memo(BarSeries);

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
});
