import { Fragment, type ReactElement, type ReactNode } from 'react';

import { ListGroup } from '@/components/list-group';
import { RetainedScrollContent } from '@/components/navigation/retained-scroll-content';
import { SectionHeading } from '@/components/section-heading';
import { SplitLayout } from '@/components/split-layout';
import { useDeferredItems } from '@/components/use-deferred-items';
import { useListSelection } from '@/components/use-list-selection';
import { categories } from '@/features/catalog/categories';
import { ComponentRow } from '@/features/catalog/component-row';
import { components, getCategoryComponents } from '@/features/catalog/components';
import { getCardHref } from '@/features/catalog/get-card-href';
import { getCategoryColor } from '@/features/catalog/get-category-color';

import { CardPage } from './card-page';

/** Lists every component by category. A wide layout shows the selected card beside the list. */
export function ComponentBrowser({ header }: { header?: ReactNode }): ReactElement {
  const { selectedItem: selectedComponent, getRowProps } = useListSelection(components, ({ id }) => getCardHref(id));
  const mountedCategories = useDeferredItems(categories, 1);

  const list = (
    <RetainedScrollContent name="components">
      {header}
      {mountedCategories.map((category) => (
        <Fragment key={category.id}>
          <SectionHeading title={category.name} dotColor={getCategoryColor(category.id)} />
          <ListGroup>
            {getCategoryComponents(category.id).map((component) => (
              <ComponentRow key={component.id} componentId={component.id} {...getRowProps(component)} />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </RetainedScrollContent>
  );
  return (
    <SplitLayout
      list={list}
      detail={selectedComponent && <CardPage key={selectedComponent.id} initialTag={selectedComponent.tag} />}
    />
  );
}
