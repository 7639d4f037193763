export {getTallWallAdvice, suggestJointSpacing} from './advice';
export {createSectionDefaults, DEFAULT_THICKENED_EDGE} from './defaults';
export {describeSectionScope} from './scope';
export {getSectionTitle, summarizeSection} from './summary';
export {DEFAULT_SECTION_TEMPLATES, getTemplateOptions} from './templates';
