import appConfig from '@tracker/app/app.json' with { type: 'json' };

// This project only serves JavaScript. The icons and plugins belong to the native build in app/.
const { name, slug, scheme, web, experiments } = appConfig.expo;

export default { name, slug, scheme, web, experiments };
