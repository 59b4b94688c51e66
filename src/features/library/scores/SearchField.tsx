import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/IconButton";
import { TextField } from "@/components/TextField";

interface SearchFieldProps {
  query: string;
  onChange(query: string): void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  return (
    <TextField
      label="Search scores"
      placeholder="Search scores"
      isLabelHidden
      icon={Search}
      value={query}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      containerStyle={styles.field}
      trailing={query !== "" && <IconButton icon={X} label="Clear search" onPress={() => onChange("")} />}
      onChangeText={onChange}
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
