import { CommonActions, useLinkProps } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import type { RootParamList } from '@/navigation/types';

interface SidebarLinkProps extends PropsWithChildren {
  screen: keyof RootParamList;
  params?: object;
  className?: string;
  isCurrent?: boolean;
}

/** A real link, so that it also opens in a new tab. */
export function SidebarLink({ screen, params, className, isCurrent, children }: SidebarLinkProps) {
  const action = CommonActions.navigate(screen, params, { pop: true });
  const { href, onPress } = useLinkProps<Record<string, object | undefined>>({
    screen,
    params,
    action,
  });

  return (
    <a href={href} onClick={onPress} className={className} aria-current={isCurrent && 'page'}>
      {children}
    </a>
  );
}
