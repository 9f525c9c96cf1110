import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/layout';
import { RequestStatus, type RequestStatusProps } from './RequestStatus';

export interface SignInFrameProps extends RequestStatusProps {
  action: ButtonProps;
  children: ReactNode;
}

/** The screen of one sign-in step, with its request's status above the main button. */
export function SignInFrame({ action, children, ...statusProps }: SignInFrameProps): ReactElement {
  return (
    <Screen
      kind="headerless"
      contentStyle={styles.content}
      footer={
        <>
          <RequestStatus {...statusProps} />
          <Button {...action} />
        </>
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.xxl } });
