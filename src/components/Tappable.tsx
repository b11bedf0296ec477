import type { ReactElement } from 'react';
import { Platform, Pressable, type PressableProps, type Role } from 'react-native';

/** iOS has no trait for these. React Native omits the role there, or speaks the role and its state in English. */
const ROLES_WITHOUT_IOS_TRAIT: Role[] = ['checkbox', 'radio', 'tab'];

/** A Pressable with a 44-point minimum size that dims while pressed. */
export function Tappable({
  className = '',
  role = 'button',
  'aria-checked': isChecked,
  ...rest
}: PressableProps): ReactElement {
  const accessibilityProps: PressableProps =
    Platform.OS === 'ios' && ROLES_WITHOUT_IOS_TRAIT.includes(role)
      ? { role: 'button', 'aria-selected': isChecked === true }
      : { role, 'aria-checked': isChecked };
  return (
    <Pressable
      className={`min-h-target min-w-target active:opacity-60 ${className}`}
      {...accessibilityProps}
      {...rest}
    />
  );
}
