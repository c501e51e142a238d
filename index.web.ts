import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from './src/App';
import './src/styles/page.css';

createRoot(document.getElementById('root') as HTMLElement).render(createElement(App));
