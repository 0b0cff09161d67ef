import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

/** A windowed list that mounts one screen of rows first, so opening it costs the same at any size. */
export function List<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      initialNumToRender={8}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
