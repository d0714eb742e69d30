import { Pressable, StyleSheet } from 'react-native';

import { opacity } from '../../constants/theme';

const Touchable = ({ role = 'button', style, onPress, ...props }) => {
  // On the web, Space presses only the button role by itself.
  const pressOnSpace = (event) => {
    if (event.key !== ' ' || role === 'button' || props.disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      onKeyDown={pressOnSpace}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({ pressed: { opacity: opacity.pressed } });

export default Touchable;
