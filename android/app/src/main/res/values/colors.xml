<resources>
    <color name="bootsplash_background">#10375C</color>
    <color name="ic_launcher_background">#F2A154</color>
    <!-- The text cursor and selection handles, on both light and dark surfaces. -->
    <color name="accent">#C2570C</color>
</resources>
