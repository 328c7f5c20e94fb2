import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/states';

import { PageBody, type PageBodyProps } from './PageBody';
import { usePageContent } from './usePageContent';

interface MushafPageProps extends Omit<PageBodyProps, 'content'> {
  page: number;
  isCurrent: boolean;
}

export function MushafPage({ page, isCurrent, ...bodyProps }: MushafPageProps): ReactElement {
  const { data: content, isError, refetch } = usePageContent(page);
  return (
    <View role="group" aria-label={`Page ${page}`} aria-hidden={!isCurrent} style={styles.page}>
      {content && <PageBody content={content} {...bodyProps} />}
      {isError && (
        <ErrorState message="This page could not be read." onRetry={() => void refetch()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
