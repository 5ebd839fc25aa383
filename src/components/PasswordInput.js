import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useState } from 'react'
import { IconButton } from './Button'
import { Input } from './Input'
import { space } from './theme'

/** @param {import('./Input').InputProps} props */
export function PasswordInput(props) {
  const [shown, setShown] = useState(false)
  return (
    <Input
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      after={
        <IconButton
          label={shown ? 'Hide what is typed' : 'Show what is typed'}
          icon={shown ? EyeOff : Eye}
          tone="muted"
          onPress={() => setShown(!shown)}
          style={{ marginRight: -space.md }}
        />
      }
      {...props}
    />
  )
}
