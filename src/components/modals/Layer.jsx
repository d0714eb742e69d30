import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use, useLayoutEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Keyboard } from 'react-native';

import { useAnnouncement } from '../feedback/useAnnouncement';
import { useLayer } from './layers';

/**
 * Has LayerHost draw its children over the app. They keep their screen's navigation and route, but
 * no other context that the screen provides. New props reach them one commit late, so a text box
 * must hold its text below the layer, as TextField does, or its caret would jump.
 */
const Layer = ({ label, onClose, children }) => {
  const [crash, setCrash] = useState(null);
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  useLayer({
    onClose,
    content: (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <ErrorBoundary fallback={null} onError={setCrash}>
            {children}
          </ErrorBoundary>
        </NavigationRouteContext>
      </NavigationContext>
    ),
  });
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useAnnouncement(label);

  // A crash belongs to the screen that opened the layer.
  if (crash) throw crash;
  return null;
};

export default Layer;
