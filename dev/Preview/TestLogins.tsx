import {useEffect, useState} from 'react';

const POLL_INTERVAL_MS = 1500;

interface Logins {
  logins: {email: string; description: string}[];
  lastCode: {email: string; code: string} | null;
}

interface Props {
  apiUrl: string;
}

export default function TestLogins({apiUrl}: Props) {
  const [data, setData] = useState<Logins | null>(null);

  useEffect(() => {
    function fetchLogins(): void {
      fetch(`${apiUrl}/dev/logins`)
        .then(response => (response.ok ? response.json() : null))
        .then(setData, () => setData(null));
    }
    fetchLogins();
    const timer = setInterval(fetchLogins, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [apiUrl]);

  if (!data) {
    return <p>Connecting to {apiUrl}…</p>;
  }
  return (
    <>
      <h2>Test logins</h2>
      {data.logins.map(({email, description}) => (
        <p key={email}>
          <strong>{email}</strong>
          {description}
        </p>
      ))}
      <p>Any other address creates an account.</p>
      <h2>Last code</h2>
      {data.lastCode ? (
        <p>
          <strong className="code">{data.lastCode.code}</strong>for{' '}
          {data.lastCode.email}
        </p>
      ) : (
        <p>None requested yet.</p>
      )}
    </>
  );
}
