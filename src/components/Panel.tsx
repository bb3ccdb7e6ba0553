import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { corner, shadow, space, themed } from '@/theme';

import { Divider, Row } from './Layout';
import { Txt } from './Txt';

interface PanelProps extends ViewProps {
  title?: string;
  /** Stands at the end of the title's line. */
  aside?: ReactNode;
}

export function Panel({ title, aside, children, style, ...view }: PanelProps) {
  const styles = useStyles();
  return (
    <View {...view} style={[styles.surface, styles.padded, style]}>
      {title !== undefined && (
        <Row wrap>
          <Txt kind="heading" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Txt>
          {aside}
        </Row>
      )}
      {children}
    </View>
  );
}

/** Its children with a hairline between each two. */
export function Divided({ children }: PropsWithChildren) {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

/** A panel that holds nothing but `Item` rows. */
export function ItemPanel({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.rows]}>
      <Divided>{children}</Divided>
    </View>
  );
}

/** One row's part of an `ItemPanel`, for lists that are virtualised. */
export function PanelSlice(props: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>) {
  const styles = useStyles();
  return (
    <View style={[styles.slice, props.isFirst && styles.first, props.isLast && styles.last]}>
      {!props.isFirst && <Divider />}
      {props.children}
    </View>
  );
}

const useStyles = themed((palette) => ({
  surface: {
    backgroundColor: palette.card,
    borderColor: palette.line,
    borderWidth: 1,
    borderRadius: corner.panel,
    boxShadow: shadow.panel,
  },
  padded: { padding: space[4], gap: space[3] },
  rows: { paddingHorizontal: space[4], paddingVertical: space[1] },
  title: { flexGrow: 1, flexShrink: 1 },
  slice: {
    paddingHorizontal: space[4],
    backgroundColor: palette.card,
    borderColor: palette.line,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    paddingTop: space[1],
    borderTopWidth: 1,
    borderTopLeftRadius: corner.panel,
    borderTopRightRadius: corner.panel,
  },
  last: {
    paddingBottom: space[1],
    borderBottomWidth: 1,
    borderBottomLeftRadius: corner.panel,
    borderBottomRightRadius: corner.panel,
  },
}));
