category: history
era: nazi_era
year: 1941
endYear: 1945
linkedPlaceIds: [platform-17, holocaust-memorial]
images: [platform-17.svg]
sourceName: Yad Vashem
sourceUrl: https://collections.yadvashem.org/de/deportations/5092666
sources:
  - name: Center for Jewish Art
    url: https://cja.huji.ac.il/hmm/browser.php?mode=set&id=49571
publishedAt: 2027-01-10
