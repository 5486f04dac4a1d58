import { Component, type ReactNode } from 'react';

import { Column } from '@/components/Column';
import { EmptyState } from '@/components/EmptyState';
import { ScreenFrame } from '@/components/ScreenFrame';

/** The broken screens are unmounted, which saves an open draft; the way back mounts them afresh. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <ScreenFrame>
        <Column>
          <EmptyState
            icon="alert-circle-outline"
            title="화면을 표시하지 못했습니다"
            text="작성하던 내용은 내 서류에 있습니다."
            action={{ label: '처음 화면으로', onPress: () => this.setState({ crashed: false }) }}
          />
        </Column>
      </ScreenFrame>
    );
  }
}
