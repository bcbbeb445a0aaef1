import { router } from 'expo-router';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';

import { useBreakpoints } from '@/components/breakpoints';
import { ListGroup } from '@/components/list-group';
import { ScrollContent } from '@/components/scroll-content';
import { SectionHeading } from '@/components/section-heading';
import { SplitLayout } from '@/components/split-layout';
import { categories } from '@/features/catalog/categories';
import { ComponentRow } from '@/features/catalog/component-row';
import { components, getCategoryComponents } from '@/features/catalog/components';
import { getCardHref } from '@/features/catalog/get-card-href';
import { getCategoryColor } from '@/features/catalog/get-category-color';

import { CardPage } from './card-page';

/** Lists every component by category. A wide layout shows the selected card beside the list. */
export function ComponentBrowser({ header }: { header?: ReactNode }): ReactElement {
  const { isWide } = useBreakpoints();
  const [selectedComponent, setSelectedComponent] = useState(components[0]);
  const list = (
    <ScrollContent>
      {header}
      {categories.map((category) => (
        <Fragment key={category.id}>
          <SectionHeading title={category.name} dotColor={getCategoryColor(category.id)} />
          <ListGroup>
            {getCategoryComponents(category.id).map((component) => (
              <ComponentRow
                key={component.id}
                componentId={component.id}
                isSelected={isWide && component === selectedComponent}
                onPress={() => (isWide ? setSelectedComponent(component) : router.push(getCardHref(component.id)))}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </ScrollContent>
  );
  return (
    <SplitLayout list={list} detail={<CardPage key={selectedComponent.id} initialTag={selectedComponent.tag} />} />
  );
}
