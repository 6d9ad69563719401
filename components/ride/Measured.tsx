import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

/** Takes the space that is left and tells its content how much that is. The content cannot stretch it. */
export function Measured({ children }: { children(box: LayoutRectangle): ReactNode }): ReactNode {
  const [box, setBox] = useState<LayoutRectangle | null>(null);
  return (
    <View style={styles.space} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setBox(layout)}>
      {box && <View style={[StyleSheet.absoluteFill, styles.content]}>{children(box)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ space: { flex: 1 }, content: { justifyContent: 'center' } });
