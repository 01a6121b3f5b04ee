import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BRAND_MARK_SHAPES, BRAND_MARK_SIZE } from '../theme/brandMark';

export function BrandMark({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}`}>
        {BRAND_MARK_SHAPES.map(({ path, color, strokeWidth }) =>
          strokeWidth === null ? (
            <Path key={path} d={path} fill={color} />
          ) : (
            <Path
              key={path}
              d={path}
              fill="none"
              stroke={color}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
            />
          ),
        )}
      </Svg>
    </View>
  );
}
