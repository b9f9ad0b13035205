import { useEffect, useRef, useState } from 'preact/hooks';

/** Returns `[elementRef, isNear]`. `isNear` is true while the element is within one screen height of the viewport. */
export function useNearViewport() {
    const elementRef = useRef(null);
    const [isNear, setIsNear] = useState(false);
    useEffect(() => {
        const observer = new IntersectionObserver((entries) => setIsNear(entries.pop().isIntersecting), {
            rootMargin: '100% 0px',
        });
        observer.observe(elementRef.current);
        return () => observer.disconnect();
    }, []);
    return [elementRef, isNear];
}
