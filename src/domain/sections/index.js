export {getTallWallAdvice, suggestJointSpacing} from './advice';
export {copySection} from './copy';
export {createSectionDefaults, DEFAULT_THICKENED_EDGE, DEFAULTS_BY_KIND} from './defaults';
export {describeSectionScope} from './scope';
export {getSectionTitle, summarizeSection} from './summary';
export {DEFAULT_SECTION_TEMPLATES, getTemplateOptions} from './templates';
