import type { ReactElement } from 'react';
import { useMutation, useQuery } from '@tanstack/react-query';
import axios from 'axios';

async function requestConnection(
  method: 'GET' | 'PUT' | 'DELETE',
): Promise<boolean> {
  const { data } = await axios<{ isConnected: boolean }>('/dev/connection', {
    method,
  });
  return data.isConnected;
}

function ConnectionSwitch(): ReactElement | null {
  const { data: isConnected } = useQuery({
    queryKey: ['connection'],
    queryFn: () => requestConnection('GET'),
  });
  const update = useMutation({ mutationFn: requestConnection });
  if (isConnected === undefined) {
    return null;
  }
  return (
    <label className="connection-switch">
      <input
        type="checkbox"
        role="switch"
        defaultChecked={!isConnected}
        onChange={event =>
          update.mutate(event.target.checked ? 'DELETE' : 'PUT')
        }
      />
      <strong>Offline</strong>
      <span>Cuts the API and the socket</span>
    </label>
  );
}

export default ConnectionSwitch;
