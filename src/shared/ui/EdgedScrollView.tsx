import { useState, type Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useTheme } from './theme';

interface EdgedScrollViewProps extends ScrollViewProps {
  /** For a page that has no footer at the moment. */
  isEdgeHidden?: boolean;
  ref?: Ref<ScrollView>;
}

/** Scrolls above a footer. If the content overflows, a line shows where the footer cuts it off. */
export function EdgedScrollView({ isEdgeHidden, ...props }: EdgedScrollViewProps) {
  const theme = useTheme();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const hasEdge = !isEdgeHidden && contentHeight > viewportHeight;
  const borderColor = hasEdge ? theme.fill : 'transparent';
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      style={[props.style, styles.edge, { borderColor }]}
      onLayout={event => {
        setViewportHeight(event.nativeEvent.layout.height);
        props.onLayout?.(event);
      }}
      onContentSizeChange={(width, height) => {
        setContentHeight(height);
        props.onContentSizeChange?.(width, height);
      }}
    />
  );
}

const styles = StyleSheet.create({ edge: { borderBottomWidth: 1 } });
