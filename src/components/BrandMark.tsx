import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { TASKS } from '../domain/tasks';
import { colors } from '../theme';

/** A rising sun inside four arcs, one for each task. */
export function BrandMark({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 128 128">
        <G fill="none" strokeLinecap="round">
          {TASKS.map((task, index) => (
            <Path
              key={task}
              d="M28.7 15.5A60 60 0 0 1 99.3 15.5"
              stroke={colors[task]}
              strokeWidth={5}
              transform={`rotate(${index * 90} 64 64)`}
            />
          ))}
          <Path d="M37 73a27 27 0 0 1 54 0z" fill={colors.primary} />
          <Path d="M30 82h68M45 92h38" stroke={colors.primary} strokeWidth={4} />
        </G>
      </Svg>
    </View>
  );
}
